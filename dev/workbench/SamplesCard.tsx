import { Chip } from "@/components/base/Chip";
import { Card } from "@/components/list/Card";
import { loadSampleRecords, SAMPLE_SETS, type SampleSet } from "@/dev/samples/loadSampleRecords";
import {
  captureSampleReceipt,
  SAMPLE_RECEIPTS,
  type SampleReceipt,
} from "@/dev/samples/sampleReceipts";
import { createEmptyStore } from "@/src/actions/launch";
import { updateSettings } from "@/src/actions/updateSettings";

import { PanelSection } from "./PanelSection";
import type { StoreTask } from "./useAppFrame";

export function SamplesCard({ restartAfterTask }: { restartAfterTask: (task: StoreTask) => void }) {
  function scanSample(sample: SampleReceipt) {
    restartAfterTask(async (context) => {
      const draft = await captureSampleReceipt(context, sample);
      return `/review?expenseId=${draft.id}`;
    });
  }

  function loadSampleSet(sampleSet: SampleSet) {
    restartAfterTask(async (context, onProgress) => {
      await loadSampleRecords(context, sampleSet, onProgress);
      return "/";
    });
  }

  function reinstallApp() {
    restartAfterTask(async ({ services }) => {
      const store = await createEmptyStore(services);
      await updateSettings({ services, store }, { isCleanupPending: true });
      return "/";
    });
  }

  return (
    <Card>
      <PanelSection role="group" label="Scan a sample" hint="read by the real OCR">
        {SAMPLE_RECEIPTS.map((sample) => (
          <Chip
            key={sample.label}
            role="button"
            label={sample.label}
            onPress={() => scanSample(sample)}
          />
        ))}
      </PanelSection>
      <PanelSection role="group" label="Load records" hint="replaces the current ones">
        {SAMPLE_SETS.map((sampleSet) => (
          <Chip
            key={sampleSet.label}
            role="button"
            label={sampleSet.label}
            onPress={() => loadSampleSet(sampleSet)}
          />
        ))}
        <Chip role="button" label="New install" onPress={reinstallApp} />
      </PanelSection>
    </Card>
  );
}
