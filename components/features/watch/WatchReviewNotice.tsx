export function WatchReviewNotice(): null {
  return null;
}
