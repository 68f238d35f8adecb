import type { Answer } from '@agri/core/contract/index';
import type { Role } from '@agri/core/rules/businesses';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { callServer } from '@/api/client';
import { useLanguage } from '@/hooks/useLanguage';
import { useOnline } from '@/hooks/useOnline';
import { verificationPromptShown } from './announcements';
import { createStore, useStore } from './store';

type Me = Answer<'GET /me'>;
export type OwnBusiness = NonNullable<Me['business']>;

interface Session extends Omit<Me, 'now'> {
  role: Role;
  switchRole: (role: Role) => void;
}

interface ChosenRole {
  userId: string;
  role: string;
}

const ROLE_KEY = 'role';
const chosenRole = createStore<ChosenRole | null>(null);

export async function restoreRole(): Promise<void> {
  const kept = await AsyncStorage.getItem(ROLE_KEY);
  if (kept) chosenRole.set(JSON.parse(kept) as ChosenRole);
}

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ me, children }: { me: Me; children: ReactNode }) {
  const { user, business, flags } = me;
  const chosen = useStore(chosenRole);
  const { language } = useLanguage();
  const online = useOnline();

  // SMS and papers follow the language shown. One chosen offline is sent when the network returns.
  useEffect(() => {
    if (!online || user.language === language) return;
    callServer('PATCH /me', { body: { language } }).catch(() => undefined);
  }, [online, user.language, language]);

  const session = useMemo(() => {
    const roles = business?.roles ?? [];
    const role =
      roles.find((held) => chosen?.userId === user.id && held === chosen.role) ?? roles[0] ?? 'buyer';
    const switchRole = (next: Role) => {
      chosenRole.set({ userId: user.id, role: next });
      void AsyncStorage.setItem(ROLE_KEY, JSON.stringify(chosenRole.get()));
    };
    return { user, business, flags, role, switchRole };
  }, [user, business, flags, chosen]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSessionIfAny(): Session | null {
  return use(SessionContext);
}

export function useSession(): Session {
  const session = useSessionIfAny();
  if (!session) throw new Error('This screen needs a signed-in user.');
  return session;
}

export function useBusiness(): OwnBusiness {
  const { business } = useSession();
  if (!business) throw new Error('This screen needs a business.');
  return business;
}

/** Wraps an action so that an unverified business gets the verification prompt instead. */
export function useIfVerified(): (action: () => void) => () => void {
  const verified = useSession().business?.status === 'verified';
  return (action) => (verified ? action : () => verificationPromptShown.set(true));
}
