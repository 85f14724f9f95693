import { useEffect, useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../domain/device';
import type { MapProps, MapView } from '../../domain/map';
import { radius } from '../../theme/measures';
import { Plan } from './Plan';

export interface StreetMapProps extends MapProps {
  /** Its tiles are on screen. */
  onLoaded: () => void;
  onFailure: () => void;
}

/** Shows the plan until the street map has drawn itself, and again if it fails or the network goes. */
export function withPlanFallback(StreetMap: ComponentType<StreetMapProps>): MapView {
  function OnlineMap(props: MapProps) {
    const [loaded, setLoaded] = useState(false);
    const [failed, setFailed] = useState(false);
    return (
      <View style={[styles.frame, { height: props.height }]}>
        {!failed && (
          <View aria-hidden={!loaded} style={StyleSheet.absoluteFill}>
            <StreetMap {...props} onLoaded={() => setLoaded(true)} onFailure={() => setFailed(true)} />
          </View>
        )}
        {(failed || !loaded) && <Plan {...props} />}
      </View>
    );
  }

  return function BestMap(props) {
    const { network } = useDevice();
    const [connected, setConnected] = useState(true);
    useEffect(() => network.watch(setConnected), [network]);
    return connected ? <OnlineMap {...props} /> : <Plan {...props} />;
  };
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', borderRadius: radius.well, overflow: 'hidden' },
});
