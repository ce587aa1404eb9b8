/** The part of the `xcode` package that the tests use. The package has no type declarations. */
declare module 'xcode' {
  /** Each object is stored under its id, beside a string under `<id>_comment`. */
  export type Section<Entry> = Record<string, Entry>;
  export type Reference = { value: string };

  export type ProjectObjects = {
    PBXBuildFile: Section<{ fileRef: string }>;
    PBXFileReference: Section<{ path: string }>;
    PBXGroup: Section<{ path?: string; children?: Reference[] }>;
    PBXResourcesBuildPhase: Section<{ files?: Reference[] }>;
    PBXSourcesBuildPhase: Section<{ files?: Reference[] }>;
  };

  export function project(path: string): { parseSync: () => { hash: { project: { objects: ProjectObjects } } } };
}
