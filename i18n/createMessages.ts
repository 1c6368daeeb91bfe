import type {MessageDescriptor} from 'react-intl';

/** Turns English ICU strings into react-intl descriptors with the ids `<namespace>.<key>`. */
export const createMessages = <Key extends string>(
  namespace: string,
  texts: Record<Key, string>,
): Record<Key, MessageDescriptor> =>
  Object.fromEntries(
    Object.entries<string>(texts).map(([key, defaultMessage]) => [
      key,
      {id: `${namespace}.${key}`, defaultMessage},
    ]),
  ) as Record<Key, {id: string; defaultMessage: string}>;
