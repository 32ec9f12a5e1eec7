import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import { SECOND } from '@fmd/core/time.js';
import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { navigationRef } from '../layout/Navigator';
import { notifier } from '../services/notifier';
import { PushGateway } from '../services/push';
import { askPushPermission, readPushPermission, usePushPermission } from '../store/pushPermission';
import { showToast } from '../store/toasts';
import { useUnread } from '../store/unread';
import { stream } from '../ws/stream';
import {
  openFire,
  refreshAlerts,
  refreshAlertStatus,
  useAlertStatus,
  usePushWanted,
} from './useAlerts';
import { useForeground } from './useForeground';

/** `navigate` alone would put the fire's instrument or story in the place of the one being read. */
function showOnTop(name, params, options) {
  const shown = navigationRef.getCurrentRoute();
  const another =
    shown?.name === name && Object.keys(params).some((key) => params[key] !== shown.params[key]);
  if (another) navigationRef.dispatch(StackActions.push(name, params));
  else navigationRef.navigate(name, params, options);
}

const open = (fire) => openFire(showOnTop, fire);

function useTaps() {
  useEffect(() => {
    let stop;
    const listen = () => (stop ??= PushGateway.onOpen(open));
    const stopWaiting = navigationRef.addListener('ready', listen);
    if (navigationRef.isReady()) listen();
    return () => {
      stopWaiting();
      stop?.();
    };
  }, []);
}

function useCollection() {
  useEffect(() => {
    let registered = false;
    async function collect() {
      try {
        if (!registered) await PushGateway.register(notifier.device);
        registered = true;
        await PushGateway.collect();
      } catch {
        // The server keeps this device's place, so the next try loses nothing.
        registered = false;
      }
    }
    function catchUp() {
      collect();
      refreshAlerts();
    }

    collect();
    const timer = setInterval(collect, 30 * SECOND);
    const stops = [
      () => clearInterval(timer),
      stream.on('ready', catchUp),
      stream.on('alerts', catchUp),
      stream.on('record', ({ kind }) => kind === ALERT_RULES.name && refreshAlertStatus()),
      PushGateway.onMessage((fire, shown) => {
        const action = { label: 'Open', onPress: () => open(fire) };
        if (!shown) showToast(fire.payload.title, { action, key: fire.id });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}

/** A new phone's rules were saved elsewhere, so no save here has asked for permission. */
function usePermission() {
  const foreground = useForeground();
  const unasked = usePushPermission(({ permission }) => permission === 'undetermined');
  const due = usePushWanted() && unasked && foreground && notifier.asksWithoutTap;
  const asked = useRef(false);

  useEffect(() => {
    if (foreground) readPushPermission().catch(() => {});
  }, [foreground]);

  useEffect(() => {
    if (!due || asked.current) return;
    asked.current = true;
    askPushPermission().catch(() => {});
  }, [due]);
}

/** Shows fires as they happen, opens tapped ones, and keeps the bell's count. */
export function useAlertDelivery() {
  const unread = useAlertStatus().data?.unread ?? 0;
  useCollection();
  useTaps();
  usePermission();
  useEffect(() => useUnread.setState({ Alerts: unread }), [unread]);
}
