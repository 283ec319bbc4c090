import type { Draft, DraftPage } from '@/model/draft';
import type { PageRecipe } from '@/model/page';
import { sameCorners } from '@/rules/geometry/corners';

/** What Edit pages has changed about a saved page. */
export function recipeChanges({
  saved,
  corners,
  rotation,
  filter,
}: DraftPage): Partial<PageRecipe> {
  const changes: Partial<PageRecipe> = {};
  if (!saved) return changes;
  if (corners && !sameCorners(corners, saved.corners)) changes.corners = corners;
  if (rotation !== saved.rotation) changes.rotation = rotation;
  if (filter !== saved.filter) changes.filter = filter;
  return changes;
}

export function isChanged(page: DraftPage): boolean {
  return Object.keys(recipeChanges(page)).length > 0;
}

/** A new crop or rotation moves the page's content from under its marks. */
export function isReshaped(page: DraftPage): boolean {
  const changes = recipeChanges(page);
  return 'corners' in changes || 'rotation' in changes;
}

/** Whether discarding the draft would lose anything. */
export function hasUnsavedWork({ pages, savedPageIds }: Draft): boolean {
  const order = pages.map((page) => page.id).join();
  return order !== (savedPageIds ?? []).join() || pages.some(isChanged);
}
