import { PermissionStatus, type PermissionResponse } from 'expo';
import type { Consent } from '../../domain/consent';

export function consentOf({ granted, status }: PermissionResponse): Consent {
  if (granted) return 'granted';
  return status === PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
}
