export function WatchReviewScreen(): null {
  return null;
}
