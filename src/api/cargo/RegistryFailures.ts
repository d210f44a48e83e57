import { findRegistryRequirement, findUnknownPackage } from '@/lib/cargo/explainFailure';

/**
 * The crate names, versions and features that a registry has reported as missing. Offline, cargo
 * prints the same errors for anything that is only missing from its cached index.
 */
export interface RegistryFailures {
  /** `errorText` is the stderr of a cargo command that ran online. */
  recordFailure: (errorText: string) => void;
  /** True when an online command has failed for the reason in `errorText`. */
  hasFailure: (errorText: string) => boolean;
}

function findReason(errorText: string): string | undefined {
  return findRegistryRequirement(errorText) ?? findUnknownPackage(errorText);
}

export function createRegistryFailures(): RegistryFailures {
  const reasons = new Set<string>();
  return {
    recordFailure(errorText) {
      const reason = findReason(errorText);
      if (reason !== undefined) reasons.add(reason);
    },
    hasFailure(errorText) {
      const reason = findReason(errorText);
      return reason !== undefined && reasons.has(reason);
    },
  };
}
