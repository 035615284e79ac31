import { addTagTypes, api } from './generated';

/** Invalidates cached responses by OpenAPI tag, ignoring tags of a newer server. */
export function invalidateTags(tagNames: readonly string[]) {
  return api.util.invalidateTags(
    addTagTypes.filter((tag) => tagNames.includes(tag))
  );
}

export function invalidateAllTags() {
  return invalidateTags(addTagTypes);
}
