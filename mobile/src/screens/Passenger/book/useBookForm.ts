import { useNavigation } from '@react-navigation/native';
import {
  bookingsApi,
  IDEMPOTENCY_HEADER,
  type Party,
  searchApi,
  type TripCard,
} from '@sekka/contract';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { call } from '../../../api/client';
import { ApiFailure, isFailure, isTransient } from '../../../api/failure';
import { remember } from '../../../api/queries';
import { refresh } from '../../../api/queryClient';
import { type ApiForm, useApiForm } from '../../../hooks/useApiForm';
import type { Navigation } from '../../../navigation/routes';

type Body = z.input<typeof bookingsApi.create.body>;

export interface BookValues extends Party {
  /** Names past `seats` are kept, in case the count goes up again. */
  passengerNames: string[];
}

export interface BookForm extends ApiForm<BookValues> {
  /** The terms that the passenger has seen, which are the only ones ever sent. */
  agreed: TripCard;
  agree: () => void;
  /** A try got no answer, and the form holds the `same` booking or by now a `different` one. */
  unanswered: 'same' | 'different' | null;
}

export function namesFor({ seats, passengerNames }: BookValues): string[] {
  return Array.from({ length: seats }, (_, seat) => passengerNames[seat] ?? '');
}

export function useBookForm(trip: TripCard, defaults: BookValues): BookForm {
  const navigation = useNavigation<Navigation>();
  const [agreed, setAgreed] = useState(trip);
  const [unanswered, setUnanswered] = useState<string[]>([]);
  // One key for each body, so a retry books once and a changed form is a new request.
  const keys = useRef(new Map<string, string>()).current;

  const toBody = (values: BookValues): Body => ({
    tripId: agreed.id,
    seats: values.seats,
    private: values.private,
    passengerNames: namesFor(values).map((name) => name.trim()),
    origin: agreed.leg.from,
    dest: agreed.leg.to,
    expectedVersion: agreed.version,
  });

  const send = async (body: Body): Promise<string> => {
    const sent = JSON.stringify(body);
    const key = keys.get(sent) ?? randomUUID();
    keys.set(sent, key);
    try {
      const headers = { [IDEMPOTENCY_HEADER]: key };
      const booking = await call(bookingsApi.create, { body }, { headers });
      remember(bookingsApi.get, { id: booking.id }, booking);
      return booking.id;
    } catch (error) {
      const others = unanswered.filter((each) => each !== sent);
      setUnanswered(isTransient(error) ? [...others, sent] : others);
      if (error instanceof ApiFailure && error.status === 409) void refresh(searchApi.trip);
      throw error;
    }
  };

  const form = useApiForm({
    schema: bookingsApi.create.body,
    defaults,
    toBody,
    send,
    onSaved: (id) => navigation.replace('Booking', { id }),
    onFailure: (error) => {
      const unverified = isFailure(error, 'verification_required');
      if (unverified) navigation.navigate('Verification');
      // The footer says what a missing answer means.
      return unverified || isTransient(error);
    },
  });
  const isRetry = unanswered.includes(JSON.stringify(toBody(form.values)));
  return {
    ...form,
    agreed,
    agree: () => setAgreed(trip),
    unanswered: unanswered.length === 0 ? null : isRetry ? 'same' : 'different',
  };
}
