import { toSettings } from '@fmd/core/settings.js';
import { createSetSetting } from '@fmd/core/sync/actions.js';
import { USER_SETTINGS } from '@fmd/core/sync/kinds.js';
import { useMemo } from 'react';
import { edit } from '../store/sync';
import { useRecords } from './useRecords';

export function useSettings() {
  const { records } = useRecords(USER_SETTINGS);
  return useMemo(() => toSettings(records), [records]);
}

export const setSetting = createSetSetting(edit);
