/** Null where the browser will not say, as older versions of Firefox won't for the camera. */
export async function permissionState(name: PermissionName) {
  try {
    return (await navigator.permissions.query({ name })).state;
  } catch {
    return null;
  }
}
