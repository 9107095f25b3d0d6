import { runInNewContext } from "node:vm";

import * as views from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { render } from "@testing-library/react-native";
import { jsxDEV } from "react/jsx-dev-runtime";
import { jsx, jsxs } from "react/jsx-runtime";

import { layoutSources } from "./expoWidgets";

/** Calls an iOS layout as the widget extension does: from its source text, with only these globals. */
export function evaluateLayout(name, props, environment) {
  const jsxRuntime = { _jsx: jsx, _jsxs: jsxs, _jsxDEV: jsxDEV, _jsxFileName: name };
  const layout = runInNewContext(`(${layoutSources[name]})`, {
    ...views,
    ...modifiers,
    ...jsxRuntime,
  });
  return layout(props, environment);
}

/** The tree of native views that `element` renders to. */
export function renderTree(element) {
  return render(element).toJSON();
}

/** Every value of `propName` in an iOS or Android widget's tree, depth first. */
export function listPropValues(tree, propName) {
  const childValues = (tree.children ?? []).flatMap((child) => listPropValues(child, propName));
  return tree.props[propName] === undefined ? childValues : [tree.props[propName], ...childValues];
}
