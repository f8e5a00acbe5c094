const COPY_SUFFIX = / \(copy(?: \d+)?\)$/;

/** Returns the first of "TITLE (copy)", "TITLE (copy 2)", ... that is not in `existingTitles`. */
export function deriveCopyTitle(
  title: string,
  existingTitles: string[],
): string {
  const baseTitle = title.replace(COPY_SUFFIX, '');
  let copyTitle = `${baseTitle} (copy)`;
  for (let copyNumber = 2; existingTitles.includes(copyTitle); copyNumber++) {
    copyTitle = `${baseTitle} (copy ${copyNumber})`;
  }
  return copyTitle;
}
