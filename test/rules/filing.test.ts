import { PRESET_VAULT_IDS } from '@/model/vault';
import { vaultIdForText } from '@/rules/filing';

const { invoices, receipts, contracts } = PRESET_VAULT_IDS;

test.each([
  ['TAX INVOICE No. 1042', 'invoices'],
  ['Mietvertrag für Wohnräume', 'contracts'],
  ['CARTE NATIONALE D’IDENTITE', 'ids'],
  ['Gracias por\nsu compra', 'receipts'],
  ['Fattura n. 12', 'invoices'],
  ['Cartão de Cidadão', 'ids'],
  ['Кассовый чек № 7', 'receipts'],
  ['عقد إيجار', 'contracts'],
  ['भुगतान रसीद', 'receipts'],
  ['御 請 求 書', 'invoices'],
  ['부동산 임대차계약서', 'contracts'],
  ['居民身份证', 'ids'],
] as const)('%j is filed under %s', (text, vault) => {
  expect(vaultIdForText(text)).toBe(PRESET_VAULT_IDS[vault]);
});

test('a page without a keyword chooses no vault', () => {
  expect(vaultIdForText('Tulips arrive on Monday')).toBeNull();
});

test('a keyword inside a longer word does not count', () => {
  expect(vaultIdForText('Berechnung für den contractor')).toBeNull();
});

test('the kind that is mentioned most wins', () => {
  const text = 'Invoice address: 5 Elm Road. This agreement binds the parties.';
  expect(vaultIdForText(text)).toBe(contracts);
});

test('on a tie, the kind nearest the top wins', () => {
  expect(vaultIdForText('Receipt for invoice 12')).toBe(receipts);
  expect(vaultIdForText('Invoice, payable on receipt')).toBe(invoices);
});
