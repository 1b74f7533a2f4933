type Settings = Record<string, string | undefined>;

export function loadSettings(): Settings;
export function requireSettings<Name extends string>(
  names: readonly Name[],
  settings?: Settings,
): Record<Name, string>;
export function allowExampleSettings(): void;
