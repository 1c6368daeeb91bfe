import type {DeepLinks} from '../../services/deepLinks';

export const createFakeDeepLinks = (launchUrl: string | null = null) => {
  const listeners = new Set<(url: string) => void>();
  const deepLinks: DeepLinks = {
    getLaunchUrl: async () => launchUrl,
    subscribe: onUrl => {
      listeners.add(onUrl);
      return () => listeners.delete(onUrl);
    },
  };
  return {
    ...deepLinks,
    openUrl: (url: string) => listeners.forEach(listener => listener(url)),
  };
};
