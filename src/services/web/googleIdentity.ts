// Google Identity Services gives an ID token only through a button that it draws itself.

interface GoogleId {
  initialize: (options: {
    client_id: string;
    callback: (answer: { credential: string }) => void;
  }) => void;
  renderButton: (
    parent: HTMLElement,
    options: { theme: string; size: string; text: string; width: number },
  ) => void;
}

const SCRIPT = 'https://accounts.google.com/gsi/client';
const WIDEST = 400;

const loaded = (): GoogleId | undefined =>
  (window as { google?: { accounts?: { id: GoogleId } } }).google?.accounts?.id;

function load(): Promise<unknown> {
  return new Promise((onload, reject) => {
    const onerror = (): void => reject(new Error('Google could not be reached.'));
    document.head.append(
      Object.assign(document.createElement('script'), { src: SCRIPT, onload, onerror }),
    );
  });
}

export async function drawGoogleButton(
  parent: HTMLElement,
  { clientId, dark }: { clientId: string; dark: boolean },
  onToken: (idToken: string) => void,
): Promise<void> {
  if (!loaded()) await load();
  const google = loaded()!;
  google.initialize({ client_id: clientId, callback: ({ credential }) => onToken(credential) });
  google.renderButton(parent, {
    theme: dark ? 'filled_black' : 'outline',
    size: 'large',
    text: 'continue_with',
    width: Math.min(parent.clientWidth, WIDEST),
  });
}
