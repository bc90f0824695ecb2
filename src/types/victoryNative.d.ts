// Metro does not tree-shake, so charts import single components, which ship without declarations.
declare module 'victory-native/lib/components/victory-pie' {
  export { VictoryPie } from 'victory-native';
}

declare module 'victory-native/lib/components/victory-bar' {
  export { VictoryBar } from 'victory-native';
}
