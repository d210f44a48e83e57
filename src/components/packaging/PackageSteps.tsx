import blankCircleLine from '@iconify-icons/ri/checkbox-blank-circle-line';
import checkboxCircleLine from '@iconify-icons/ri/checkbox-circle-line';
import closeCircleLine from '@iconify-icons/ri/close-circle-line';
import stopCircleLine from '@iconify-icons/ri/stop-circle-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PACKAGE_STEPS, type PackageStep } from '@/api/packaging/packageJob';
import { useAppStore } from '@/hooks/useApp';
import type { PackageRun } from '@/hooks/usePackaging';
import type { BuildRunState } from '@/lib/model/buildRun';

import { Card } from '../ui/Card';
import { Icon, type IconData } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Spinner } from '../ui/Spinner';
import { Text, type Tone } from '../ui/Text';

const STEP_LABELS = { compile: 'Compile', assemble: 'Assemble', sign: 'Sign' };

/** A step without an icon shows a spinner. */
const STEP_APPEARANCES: Record<
  BuildRunState,
  { description: string; tone: Tone; icon?: IconData }
> = {
  queued: { description: 'not started', tone: 'mutedForeground', icon: blankCircleLine },
  running: { description: 'in progress', tone: 'accent' },
  succeeded: { description: 'done', tone: 'success', icon: checkboxCircleLine },
  failed: { description: 'failed', tone: 'error', icon: closeCircleLine },
  cancelled: { description: 'stopped', tone: 'warning', icon: stopCircleLine },
};

function getStepState(step: PackageStep, { run, currentStep }: PackageRun): BuildRunState {
  if (step === currentStep) return run.state;
  return PACKAGE_STEPS.indexOf(step) < PACKAGE_STEPS.indexOf(currentStep) ? 'succeeded' : 'queued';
}

export function PackageSteps(packageRun: PackageRun): ReactNode {
  const { run } = packageRun;
  const progress = useAppStore('builds', (state) => state.activities[run.id]?.progress);
  return (
    <Card className="m-3 gap-3 p-4">
      <View className="flex-row flex-wrap justify-between gap-2">
        {PACKAGE_STEPS.map((step) => {
          const { description, tone, icon } = STEP_APPEARANCES[getStepState(step, packageRun)];
          return (
            <View
              key={step}
              accessible
              aria-label={`${STEP_LABELS[step]}, ${description}`}
              className="flex-row items-center gap-1.5"
            >
              {icon ? <Icon icon={icon} tone={tone} /> : <Spinner />}
              <Text variant="label" tone={tone}>
                {STEP_LABELS[step]}
              </Text>
            </View>
          );
        })}
      </View>
      {progress && (
        <ProgressBar
          label="Compiling"
          fraction={progress.completedUnitCount / progress.totalUnitCount}
        />
      )}
      {run.state === 'queued' && (
        <Text variant="caption" tone="mutedForeground">
          Waiting for another build to end.
        </Text>
      )}
    </Card>
  );
}
