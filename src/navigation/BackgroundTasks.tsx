/** Runs the hooks that outlive any one screen. */
export function BackgroundTasks() {
  return null;
}
