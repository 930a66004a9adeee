import { useLocalSearchParams } from 'expo-router';

/** The address that the previous screen passed in the `email` route parameter, or ''. */
export function useEmailParam(): string {
  return useLocalSearchParams<{ email?: string }>().email ?? '';
}
