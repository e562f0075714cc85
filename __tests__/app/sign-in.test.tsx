import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { buildUser } from '../support/factories';
import { pressButton, pressElement, typeText } from '../support/interactions';
import { flushAsyncWork, renderApp } from '../support/renderApp';

const signInResponse = { token: 'new-token', user: buildUser() };

async function submitEmail(email: string) {
  await typeText('E-mail address', email);
  await pressButton('E-mail me a code');
}

async function renderCodeStep() {
  const context = await renderApp({ isSignedIn: false });
  context.api.stub('post', '/auth/code');
  await submitEmail('sam@example.com');
  return context;
}

/** Fires both events that a native input fires for one edit, in one batch. */
async function changeCell(index: number, text: string) {
  const cell = screen.getAllByLabelText('Code digit')[index]!;
  act(() => {
    fireEvent(cell, 'change', { nativeEvent: { text } });
    fireEvent.changeText(cell, text);
  });
  await flushAsyncWork();
}

function getCellValues() {
  return screen.getAllByLabelText('Code digit').map((cell) => cell.props.value);
}

describe('the e-mail step', () => {
  it('requests a code for the normalized address', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.stub('post', '/auth/code');

    await submitEmail(' Sam@Example.com ');

    expect(api.getRequests('post', '/auth/code')).toMatchObject([
      { body: { email: 'sam@example.com' } },
    ]);
    expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
  });

  it('rejects a malformed address without a request', async () => {
    const { api } = await renderApp({ isSignedIn: false });

    await submitEmail('sam@');

    expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t look like an e-mail/);
    expect(api.getRequests('post', '/auth/code')).toEqual([]);
  });

  it('keeps the address when the server is unreachable', async () => {
    await renderApp({ isSignedIn: false });

    await submitEmail('sam@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent('Offline — try again');
    expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
  });

  it('explains an expired session and fills in its address', async () => {
    await renderApp({ prepare: ({ api }) => api.stubError('get', '/changes', 'unauthorized') });

    expect(await screen.findByText(/Everything on this phone is kept/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
  });

  it('can delete the local data of an expired session', async () => {
    const { services } = await renderApp({
      prepare: ({ api }) => api.stubError('get', '/changes', 'unauthorized'),
    });
    const deleteDatabase = jest.spyOn(services.sqlDriver, 'deleteDatabase');

    await pressButton('Clear it instead');

    expect(deleteDatabase).toHaveBeenCalled();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
  });

  it.each(['Privacy', 'Terms of use'])('opens %s without an account', async (title) => {
    await renderApp({ isSignedIn: false });

    await pressElement('link', title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('signs in when the last digit is typed', async () => {
    const { api } = await renderCodeStep();
    api.stub('post', '/auth/verify', signInResponse);

    for (const [index, digit] of [...'048213'].entries()) {
      await changeCell(index, digit);
    }

    expect(api.getRequests('post', '/auth/verify')).toMatchObject([
      { body: { email: 'sam@example.com', code: '048213' } },
    ]);
    expect(screen).toHavePathname('/');
  });

  it.each([
    '048213',
    '048 213',
    ' 048-213\n',
    '7048213',
    'Your code is 048213. It works for 10 minutes.',
  ])('fills every cell and submits once when %j is pasted', async (text) => {
    const { api } = await renderCodeStep();

    await changeCell(0, text);

    expect(getCellValues()).toEqual([...'048213']);
    expect(api.getRequests('post', '/auth/verify')).toMatchObject([{ body: { code: '048213' } }]);
  });

  it.each([
    ['invalid_code', /not right/],
    ['code_expired', /has expired/],
  ] as const)('shows %s inline and clears the cells', async (reason, expectedMessage) => {
    const { api } = await renderCodeStep();
    api.stubError('post', '/auth/verify', reason);

    await changeCell(0, '111111');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getCellValues().join('')).toBe('');
  });

  it('keeps the typed digits on Backspace in a cell that follows an empty one', async () => {
    await renderCodeStep();
    await changeCell(0, '4');

    fireEvent(screen.getAllByLabelText('Code digit')[3]!, 'keyPress', {
      nativeEvent: { key: 'Backspace' },
    });

    expect(getCellValues().join('')).toBe('4');
  });

  it('can resubmit the same code after a network failure', async () => {
    const { api } = await renderCodeStep();
    await changeCell(0, '048213');
    api.stub('post', '/auth/verify', signInResponse);

    await pressButton('Sign in');

    expect(screen).toHavePathname('/');
  });

  it('allows a new code after 30 seconds', async () => {
    const { api } = await renderCodeStep();
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

    act(() => jest.advanceTimersByTime(30_000));
    await pressButton('Send a new code');

    expect(api.getRequests('post', '/auth/code')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });

  it('returns to the address so that a typo can be fixed', async () => {
    await renderCodeStep();

    await pressButton('Use another address');

    expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
  });

  it('leads a new user to profile set-up', async () => {
    const { api } = await renderCodeStep();
    api.stub('post', '/auth/verify', { ...signInResponse, user: buildUser({ handle: null }) });

    await changeCell(0, '048213');

    expect(screen).toHavePathname('/profile-setup');
  });
});

// The native button renders on iOS only.
const describeOnIos = Platform.OS === 'ios' ? describe : describe.skip;

describeOnIos('Sign in with Apple', () => {
  const credential = { identityToken: 'token', authorizationCode: 'code', displayName: 'Sam' };

  async function pressAppleButton(result: typeof credential | null) {
    const context = await renderApp({
      isSignedIn: false,
      prepare({ services, api }) {
        services.appleSignIn.isAvailable.mockResolvedValue(true);
        services.appleSignIn.requestCredential.mockResolvedValue(result);
        api.stub('post', '/auth/apple/nonce', { nonce: 'server-nonce' });
        api.stub('post', '/auth/apple', signInResponse);
      },
    });
    fireEvent(screen.getByTestId('apple-sign-in'), 'buttonPress');
    await flushAsyncWork();
    return context;
  }

  it('is hidden on a device that does not support it', async () => {
    await renderApp({ isSignedIn: false });

    expect(screen.queryByTestId('apple-sign-in')).toBeNull();
  });

  it('signs in with a credential for the server’s nonce', async () => {
    const { api, services } = await pressAppleButton(credential);

    expect(services.appleSignIn.requestCredential).toHaveBeenCalledWith('server-nonce');
    expect(api.getRequests('post', '/auth/apple')).toMatchObject([{ body: credential }]);
    expect(screen).toHavePathname('/');
  });

  it('shows no error when the user cancels', async () => {
    const { services } = await pressAppleButton(null);

    expect(services.appleSignIn.requestCredential).toHaveBeenCalled();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen).toHavePathname('/sign-in');
  });
});
