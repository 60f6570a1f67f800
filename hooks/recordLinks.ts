import { useNavigation } from '@react-navigation/native';

import { useIsLargeOrganization } from './directory';

/** Returns a function that opens a screening. In a large organization it opens the patient, which downloads it. */
export function useScreeningLink(): (screeningId: string, patientId: string) => void {
  const navigation = useNavigation();
  const isLargeOrganization = useIsLargeOrganization();
  return (screeningId, patientId) =>
    isLargeOrganization
      ? navigation.navigate('PatientDetail', { patientId })
      : navigation.navigate('ScreeningDetail', { screeningId });
}
