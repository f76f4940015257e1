// What a build gets when DOORSILL_APP_ADAPTERS names no module. The app then opens on a page that says so.
export default function createAdapters() {
  return {};
}
