import ts from 'typescript';

// The Babel plugin makes a worklet of each inline callback of these functions.
const AUTO_WORKLET_CALLEE_PATTERN =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|use\w+Gesture|with(Timing|Spring|Decay|Repeat)|scheduleOnUI|runOnUI(Sync|Async)?)$/;

export type FunctionNode = ts.FunctionLikeDeclaration & {
  body: ts.ConciseBody;
};

export function isFunctionNode(node: ts.Node): node is FunctionNode {
  return ts.isFunctionLike(node) && 'body' in node && node.body !== undefined;
}

function hasWorkletDirective(node: ts.Node): boolean {
  const statement =
    ts.isBlock(node) || ts.isSourceFile(node) ? node.statements[0] : undefined;
  return (
    statement !== undefined &&
    ts.isExpressionStatement(statement) &&
    ts.isStringLiteral(statement.expression) &&
    statement.expression.text === 'worklet'
  );
}

function isAutoWorklet(node: FunctionNode): boolean {
  const property = ts.isPropertyAssignment(node.parent) ? node.parent : node;
  const options = ts.isObjectLiteralExpression(property.parent)
    ? property.parent
    : undefined;
  const call = (options ?? node).parent;
  return (
    ts.isCallExpression(call) &&
    AUTO_WORKLET_CALLEE_PATTERN.test(call.expression.getText()) &&
    !options?.properties.some(({ name }) => name?.getText() === 'runOnJS')
  );
}

export function isWorklet(node: ts.Node): node is FunctionNode {
  return (
    isFunctionNode(node) &&
    (hasWorkletDirective(node.body) ||
      hasWorkletDirective(node.getSourceFile()) ||
      isAutoWorklet(node))
  );
}

/** Returns the innermost worklet that is `node` or contains it. */
export function findWorklet(node: ts.Node): FunctionNode | undefined {
  return ts.findAncestor(node, isWorklet);
}

export function isScheduledOnJsThread(node: ts.Node): boolean {
  const call = node.parent;
  return (
    ts.isCallExpression(call) &&
    call.expression.getText() === 'scheduleOnRN' &&
    call.arguments[0] === node
  );
}

export function isAssignmentTarget(node: ts.Node): boolean {
  const { parent } = node;
  const { FirstAssignment, LastAssignment, MinusMinusToken, PlusPlusToken } =
    ts.SyntaxKind;
  if (ts.isBinaryExpression(parent) && parent.left === node) {
    const { kind } = parent.operatorToken;
    return kind >= FirstAssignment && kind <= LastAssignment;
  }
  return (
    (ts.isPrefixUnaryExpression(parent) ||
      ts.isPostfixUnaryExpression(parent)) &&
    (parent.operator === PlusPlusToken || parent.operator === MinusMinusToken)
  );
}

/** Lists every node under `root`, without those in types and imports. */
export function listValueNodes(root: ts.Node): ts.Node[] {
  const nodes: ts.Node[] = [];
  root.forEachChild(function visitNode(node) {
    if (!ts.isTypeNode(node) && !ts.isImportDeclaration(node)) {
      nodes.push(node);
      node.forEachChild(visitNode);
    }
  });
  return nodes;
}
