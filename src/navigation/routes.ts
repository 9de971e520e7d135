import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Cycle, LocalDate, Profile, Rotation, YearMonth } from '../domain/types';

export type TabParams = {
  /** Each new params object moves the calendar to its `month`. */
  Calendar: { month: YearMonth } | undefined;
  Agenda: undefined;
  /** Each new params object selects its profiles and the week that starts on `from`. */
  Compare: { profileIds: string[]; from: LocalDate } | undefined;
  Profiles: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Without `profileId`, creates a profile. The rotation editor returns `draftRotation` for it. */
  ProfileEditor: { profileId?: string; draftRotation?: Rotation } | undefined;
  /** Edits the base rotation of a stored profile, or of one that has not been saved yet. */
  RotationEditor: { profileId: string } | { draftProfile: Profile; draftRotation: Rotation | null };
  Exceptions: { profileId: string };
  /**
   * Without `rotationId`, creates an exception that starts on `date` or today. `draftCycle` replaces
   * the copy of the active cycle that it starts from.
   */
  ExceptionEditor: { profileId: string; rotationId?: string; date?: LocalDate; draftCycle?: Cycle };
  /** Without `rotationId`, creates leave that starts on `date` or today. */
  Leave: { profileId: string; rotationId?: string; date?: LocalDate };
  Swap: { profileId: string; date: LocalDate };
  /** Edits the times of one date. `isAddingShift` starts with an extra segment. */
  DayShiftEditor: { profileId: string; date: LocalDate; isAddingShift?: boolean };
  Commitments: { profileId: string };
  /** Without `commitmentId`, creates a commitment on `date` or today. */
  CommitmentEditor: { profileId: string; commitmentId?: string; date?: LocalDate };
  NoteEditor: { profileId: string; date: LocalDate; noteId?: string };
  /** A null `profileId` shows all profiles. */
  DayDetail: { profileId: string | null; date: LocalDate };
  /** Assigns shifts to dates by tap or drag. */
  MonthEditor: { profileId: string; month: YearMonth };
  Year: { profileId: string; year: number };
  /** A null `profileId` presets all profiles. */
  Export: { profileId: string | null; month: YearMonth } | undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
