import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FlowEditorScreen } from "@/components/routing/flow-editor-screen";
import { isTemplateName } from "@/lib/routing/templates";

export default function FlowEditorRoute(): ReactElement {
  const { id, template } = useLocalSearchParams<{ id: string; template?: string }>();
  return (
    <FlowEditorScreen flowId={id} templateName={isTemplateName(template) ? template : "blank"} />
  );
}
