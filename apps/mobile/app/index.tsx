/** Never rendered: RouteGuard redirects "/" to the user's start screen. */
export default function IndexRoute(): null {
  return null;
}
