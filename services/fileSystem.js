import { Directory } from "expo-file-system";

export function removeIfPresent(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}

export function listFolder(...path) {
  const folder = new Directory(...path);
  return folder.exists ? folder.list() : [];
}
