export function createRunTestServices() {
  return {};
}
