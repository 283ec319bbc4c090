import licences from '../../assets/licences.json';
import { listBundledFiles } from '../../dev/release/bundles';
import { collectLicences } from '../../dev/release/licences';

const files = listBundledFiles();

test('the bundles hold the app’s screens', () => {
  expect(files).toContain('/app/camera.tsx');
});

test('the bundles hold no file from dev/, test/ or bench/', () => {
  expect(files.filter((file) => /^\/(dev|test|bench)\//.test(file))).toEqual([]);
});

test('the bundles hold none of the stand-ins’ libraries', () => {
  const standIns =
    /node_modules\/(canvaskit|tesseract|@litertjs|@sqlite\.org|node-sqlite3|react-native-web)/;

  expect(files.filter((file) => standIns.test(file))).toEqual([]);
});

test('About lists the licence of every bundled package (npm run licences rewrites the list)', () => {
  const names = (entries: { name: string }[]) => entries.map(({ name }) => name);

  expect(names(licences)).toEqual(names(collectLicences(files)));
});
