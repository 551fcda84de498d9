/** Matches the accessible name `name`, alone or followed by a comma and the control's details. */
export function matchName(name: string | RegExp): RegExp {
  if (name instanceof RegExp) {
    return name;
  }
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedName}(, |$)`);
}
