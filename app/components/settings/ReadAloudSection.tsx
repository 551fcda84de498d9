export function ReadAloudSection() {
  return null;
}
