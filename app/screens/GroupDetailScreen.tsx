export function GroupDetailScreen(): null {
  return null;
}
