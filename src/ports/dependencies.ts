import type { AuthClient } from './auth';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { Clock, Device, ObservableFlag } from './device';
import type { FileExchange } from './fileExchange';
import type { FunctionsClient } from './functionsClient';
import type { Notifier } from './notifier';
import type { Recorder } from './recorder';
import type { Speaker } from './speaker';
import type { DatabaseFiles, KeyValueStorage } from './storage';

/** Everything that the app needs from the device and the network. Each entry point builds one. */
export interface AppDependencies {
  auth: AuthClient;
  functionsClient: FunctionsClient;
  databaseFiles: DatabaseFiles;
  storage: KeyValueStorage;
  /** Holds small flags only. */
  secureStorage: KeyValueStorage;
  isOnline: ObservableFlag;
  isForeground: ObservableFlag;
  clock: Clock;
  device: Device;
  recorder: Recorder;
  speaker: Speaker;
  notifier: Notifier;
  fileExchange: FileExchange;
  DateTimePicker: DateTimePickerComponent;
  createId(): string;
  /** Returns a number in [0, 1). */
  getRandom(): number;
}
