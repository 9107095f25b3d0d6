export function describeTeamLimit(shownCount: number): string {
  return `Showing the first ${shownCount} teams. Type more of the name to find the others.`;
}

export function describePlayerLimit(shownCount: number): string {
  return `Showing the first ${shownCount} players. Add more of the name, or the school.`;
}
