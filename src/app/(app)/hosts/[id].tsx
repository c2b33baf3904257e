import { useLocalSearchParams } from "expo-router";
import { HostEditor } from "~/areas/hosts/host-editor";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";

export default function EditHostRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const host = useRecord(useCore().store.hosts, id);
  return host ? <HostEditor key={id} host={host} /> : <Missing />;
}
