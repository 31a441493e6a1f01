import { createElement, type ComponentType } from 'react';
import { OnDemand } from '../components/feedback/onDemand.web';
import { Screen } from '../components/layout/Screen';
import { useStrings } from '../components/language/useStrings';
import type { Chunk } from '../utils/chunk';
import { chunks } from './navigation/chunks.web';

/** Stands for a module of screens: each name gives a screen that shows the real one once the module has come. */
function onDemand<Module extends object>(chunk: Chunk<Module>): Module {
  const standIn = (name: keyof Module) =>
    function Awaited(props: object) {
      return (
        <Screen isList>
          <OnDemand chunk={chunk} failure={useStrings().failedToLoad} mayReload>
            {(module) => createElement(module[name] as ComponentType, props)}
          </OnDemand>
        </Screen>
      );
    };
  const screens: Partial<Record<keyof Module, ComponentType>> = {};
  return new Proxy({} as Module, {
    get: (_, name) => (screens[name as keyof Module] ??= standIn(name as keyof Module)),
  });
}

export const resident = onDemand(chunks.resident);
export const staff = onDemand(chunks.staff);
export const admin = onDemand(chunks.admin);
