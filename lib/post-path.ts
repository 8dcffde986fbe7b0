export function getPostPath(postId: string): `/workboard/${string}` {
  return `/workboard/${postId}`;
}
