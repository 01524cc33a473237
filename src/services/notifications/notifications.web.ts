// A browser schedules nothing, so notifications go out while a page is open.
import type * as Phone from './notifications';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'askable' } as const;

/** Those that this page made without the service worker. */
const own = new Map<string, Notification>();
let openLink: ((link: string) => void) | undefined;

async function worker(): Promise<ServiceWorkerRegistration | undefined> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

export const notifications: Phone.Notifications = {
  capacity: 0,
  permission: async () =>
    'Notification' in window ? PERMISSIONS[Notification.permission] : 'unsupported',
  ask: () => Notification.requestPermission(),

  async show({ key, title, body, link }) {
    const icon = new URL('icon-192.png', document.baseURI).href;
    const options = { tag: key, body, icon, data: { link } };
    // Android's Chrome has only the worker's way, whose tap also outlives the page.
    const shown = await (await worker())?.showNotification(title, options).then(
      () => true,
      () => false,
    );
    if (shown) return;
    const notification = new Notification(title, options);
    notification.onclick = () => {
      focus();
      notification.close();
      openLink?.(link);
    };
    own.set(key, notification);
  },
  schedule: async () => {},
  pending: async () => [],
  cancel: async () => {},
  refreshWhileClosed: async () => {},

  async dismissExcept(keys) {
    const shown = [...own.values(), ...((await (await worker())?.getNotifications()) ?? [])];
    for (const notification of shown.filter(({ tag }) => !keys.has(tag))) {
      notification.close();
      own.delete(notification.tag);
    }
  },

  async onTap(open) {
    openLink = open;
    const follow = ({ data }: MessageEvent): void => void (data?.link && open(data.link));
    navigator.serviceWorker?.addEventListener('message', follow);
    navigator.serviceWorker?.startMessages();
    return () => navigator.serviceWorker?.removeEventListener('message', follow);
  },

  alone: async (job) => navigator.locks.request('fuel-ledger-notifications', job),
};
