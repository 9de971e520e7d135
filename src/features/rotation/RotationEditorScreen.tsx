import type { StackScreenProps } from '../../navigation/routes';
import { useSchedule } from '../../store/plannerContext';
import { RotationEditor } from './RotationEditor';

export function RotationEditorScreen({ route: { params } }: StackScreenProps<'RotationEditor'>) {
  const schedule = useSchedule('profileId' in params ? params.profileId : null);

  if ('draftProfile' in params) {
    const rotations = params.draftRotation ? [params.draftRotation] : [];
    return <RotationEditor profile={params.draftProfile} rotations={rotations} isStored={false} />;
  }
  if (!schedule) return null;
  return <RotationEditor profile={schedule.profile} rotations={schedule.rotations} isStored />;
}
