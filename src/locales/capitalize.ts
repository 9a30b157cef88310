/** Capitalizes a note for use as a title. A first word that already has a capital, such as "iPhone", is unchanged. */
export function capitalizeFirstLetter(text: string): string {
  return /^\S*\p{Lu}/u.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}
