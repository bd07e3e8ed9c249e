import type { AlertTarget, SystemAlert } from './alertTypes';

export const showAlert: (alert: SystemAlert) => Promise<boolean> = async () => false;

export const onAlertTap: (open: (target: AlertTarget) => void) => () => void = () => () => {};
