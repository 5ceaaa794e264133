export interface DevCommand {
  /** Unique among all commands, because browser tests run a command by its label. */
  label: string;
  run: () => unknown;
  isSelected?: () => boolean;
}

export interface DevMenuSection {
  title: string;
  commands: DevCommand[];
}
