import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "~/components/icon";
import { Text } from "~/components/text";
import type { Tone } from "~/constants/theme";
import { usePalette } from "~/hooks/use-theme";
import { HISTORY_LENGTH } from "~/status/monitor";
import { usageTone } from "./usage-bar";
import { useFigures } from "./use-figures";

const HEIGHT = 56;
const MEASURING = "…";
/** A rate is drawn against at least this many bytes a second, so that an idle server looks idle. */
const SMALLEST_SCALE = 100_000;

/** The latest value comes last. An unknown one is drawn as a gap, and zero as a thin line. */
type Values = readonly (number | undefined)[];

interface Series {
  name: string;
  values: Values;
}

interface ChartProps {
  name: string;
  /** This is true until there is a second reading, without which no rate is known. */
  isMeasuring?: boolean;
}

/** Charts a share from 0 to 1. */
export function ShareChart({ name, values, detail, isMeasuring }: ChartProps & { values: Values; detail?: string }) {
  const { percent } = useFigures();
  const latest = values.at(-1);
  return (
    <Frame
      name={name}
      figure={isMeasuring ? MEASURING : percent(latest)}
      tone={latest === undefined ? "muted" : usageTone(latest)}
    >
      <Columns values={values} scale={1} height={HEIGHT} toneOf={usageTone} />
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </Frame>
  );
}

/** Charts two rates on one scale, one upwards and one downwards. */
export function RateChart({ name, above, below, isMeasuring }: ChartProps & { above: Series; below: Series }) {
  const { rate } = useFigures();
  const latest = ({ values }: Series) => (isMeasuring ? MEASURING : rate(values.at(-1)));
  const scale = Math.max(SMALLEST_SCALE, ...[...above.values, ...below.values].map((value) => value ?? 0));
  return (
    <Frame name={name}>
      <View>
        <Columns values={above.values} scale={scale} height={HEIGHT / 2} toneOf={() => "ink"} />
        <Columns values={below.values} scale={scale} height={HEIGHT / 2} toneOf={() => "muted"} hanging />
      </View>
      <View>
        <LatestRate name={above.name} figure={latest(above)} icon="arrow-up" tone="ink" />
        <LatestRate name={below.name} figure={latest(below)} icon="arrow-down" tone="muted" />
      </View>
    </Frame>
  );
}

function Frame({ name, figure, tone, children }: { name: string; figure?: string; tone?: Tone; children: ReactNode }) {
  return (
    <View accessible className="w-1/2 gap-1.5 px-2 pt-4">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="label">{name}</Text>
        {figure ? (
          <Text variant="label" tone={tone}>
            {figure}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

function LatestRate({ name, figure, icon, tone }: { name: string; figure: string; icon: IconName; tone: Tone }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      <Icon name={icon} tone={tone} size={12} />
      <Text variant="detail" tone={tone} className="grow">
        {name}
      </Text>
      <Text variant="detail" tone={tone} className="ml-auto">
        {figure}
      </Text>
    </View>
  );
}

interface ColumnsProps {
  values: Values;
  /** This value fills the whole height. */
  scale: number;
  height: number;
  toneOf: (value: number) => Tone;
  hanging?: boolean;
}

function Columns({ values, scale, height, toneOf, hanging }: ColumnsProps) {
  const palette = usePalette();
  const slots = Array.from({ length: HISTORY_LENGTH }, (_, slot) => values[values.length - HISTORY_LENGTH + slot]);
  return (
    <View aria-hidden className={`flex-row gap-px bg-wash ${hanging ? "items-start" : "items-end"}`} style={{ height }}>
      {slots.map((value, slot) => (
        <View
          key={slot}
          style={{
            flex: 1,
            height: value === undefined ? 0 : Math.max(1, Math.round((value / scale) * height)),
            backgroundColor: palette[toneOf(value ?? 0)],
          }}
        />
      ))}
    </View>
  );
}
