import { relative } from 'node:path';
import ts from 'typescript';
import {
  findWorklet,
  isAssignmentTarget,
  isFunctionNode,
  isScheduledOnJsThread,
  isWorklet,
  listValueNodes,
} from './workletSyntax';

// What the UI runtime provides: the standard library, its globals and these packages.
const UI_RUNTIME_PATH_PATTERN =
  /node_modules\/(typescript|@shopify\/react-native-skia|react-native-(reanimated|worklets|gesture-handler))\/|globals\.d\.ts$/;

function formatError(node: ts.Node, message: string): string {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  const [firstLine] = node.getText().split('\n');
  return `${relative('.', sourceFile.fileName)}:${
    line + 1
  }: "${firstLine}" ${message}`;
}

/** Returns the functions and function types that declare the call signatures of `type`. */
function listSignatureNodes(type: ts.Type | undefined): ts.Node[] {
  const memberTypes = type?.isUnion() ? type.types : [type];
  return memberTypes
    .flatMap(memberType => memberType?.getCallSignatures() ?? [])
    .flatMap(signature => signature.declaration ?? []);
}

function isJsThreadFunction(checker: ts.TypeChecker, node: ts.Node): boolean {
  return listSignatureNodes(checker.getTypeAtLocation(node)).some(
    signatureNode =>
      isFunctionNode(signatureNode) && !findWorklet(signatureNode),
  );
}

function isReference(node: ts.Node): boolean {
  const isName =
    ts.getNameOfDeclaration(node.parent as ts.Declaration) === node;
  return (
    ts.isPropertyAccessExpression(node) ||
    (ts.isIdentifier(node) &&
      (!isName || ts.isShorthandPropertyAssignment(node.parent)))
  );
}

function findMissingDirectives(
  checker: ts.TypeChecker,
  workletNodes: ts.Node[],
): string[] {
  return workletNodes
    .filter(
      node =>
        isReference(node) &&
        !isScheduledOnJsThread(node) &&
        isJsThreadFunction(checker, node),
    )
    .map(node =>
      formatError(node, "is used in a worklet but has no 'worklet' directive"),
    );
}

function findLibraryCalls(
  checker: ts.TypeChecker,
  workletNodes: ts.Node[],
): string[] {
  return workletNodes
    .filter(ts.isCallOrNewExpression)
    .filter(call => {
      const path =
        checker.getResolvedSignature(call)?.declaration?.getSourceFile()
          .fileName ?? '';
      return (
        path.includes('node_modules') && !UI_RUNTIME_PATH_PATTERN.test(path)
      );
    })
    .map(call =>
      formatError(
        call.expression,
        'is a library function that the UI runtime cannot call',
      ),
    );
}

/** A worklet copies its closure where it is defined, so a later declaration is undefined in it. */
function findUncapturedVariables(
  checker: ts.TypeChecker,
  workletNodes: ts.Node[],
): string[] {
  return workletNodes
    .filter(node => ts.isIdentifier(node) && isReference(node))
    .flatMap(node => {
      const worklet = findWorklet(node)!;
      const declaration = checker.getSymbolAtLocation(node)?.declarations?.[0];
      if (
        declaration?.getSourceFile() !== node.getSourceFile() ||
        ts.findAncestor(declaration, ancestor => ancestor === worklet)
      ) {
        return [];
      }
      const isInSameScope =
        ts.findAncestor(declaration.parent, isFunctionNode) ===
        ts.findAncestor(worklet.parent, isFunctionNode);
      const isHoisted =
        ts.isFunctionDeclaration(declaration) && !isWorklet(declaration);
      if (isInSameScope && !isHoisted && declaration.pos >= worklet.end) {
        return formatError(
          node,
          'must be defined above the worklet that uses it',
        );
      }
      return [];
    });
}

/** A worklet has its own copy of each captured variable, so no other code sees an assignment. */
function findCapturedAssignments(
  checker: ts.TypeChecker,
  workletNodes: ts.Node[],
): string[] {
  return workletNodes
    .filter(node => ts.isIdentifier(node) && isAssignmentTarget(node))
    .filter(node => {
      const declaration = checker.getSymbolAtLocation(node)?.valueDeclaration;
      return declaration && findWorklet(declaration) !== findWorklet(node);
    })
    .map(node =>
      formatError(node, 'is assigned in a worklet that only has a copy of it'),
    );
}

/** A parameter of a worklet runs on its caller's thread, so its argument can be any function. */
function isWorkletParameterType(signatureNode: ts.Node): boolean {
  return (
    ts.isParameter(signatureNode.parent) &&
    isWorklet(signatureNode.parent.parent)
  );
}

function getExpectedType(
  checker: ts.TypeChecker,
  node: ts.Node,
): ts.Type | undefined {
  if (
    ts.isMethodDeclaration(node) &&
    ts.isObjectLiteralExpression(node.parent)
  ) {
    const objectType = checker.getContextualType(node.parent);
    const awaitedType = objectType && checker.getAwaitedType(objectType);
    const property = awaitedType
      ?.getNonNullableType()
      .getProperty(node.name.getText());
    return property && checker.getTypeOfSymbol(property);
  }
  return ts.isExpression(node) ? checker.getContextualType(node) : undefined;
}

/** Finds ordinary functions passed as a prop, option or interface member that a worklet calls. */
function findOrdinaryCallbacks(
  checker: ts.TypeChecker,
  workletNodes: ts.Node[],
  allNodes: ts.Node[],
): string[] {
  const calledSignatureNodes = new Set(
    workletNodes
      .filter(ts.isCallExpression)
      .flatMap(call =>
        listSignatureNodes(checker.getTypeAtLocation(call.expression)),
      )
      .filter(
        node =>
          !isFunctionNode(node) &&
          !isWorkletParameterType(node) &&
          !node.getSourceFile().isDeclarationFile,
      ),
  );
  return allNodes
    .filter(
      node =>
        (isReference(node) || isFunctionNode(node)) &&
        isJsThreadFunction(checker, node),
    )
    .filter(node =>
      listSignatureNodes(getExpectedType(checker, node)).some(signatureNode =>
        calledSignatureNodes.has(signatureNode),
      ),
    )
    .map(node =>
      formatError(
        node,
        "is passed to code that calls it in a worklet, but has no 'worklet' directive",
      ),
    );
}

/** Finds code that throws on a device's UI runtime but runs in Jest and the preview, which have one thread. */
export function findWorkletErrors(program: ts.Program): string[] {
  const checker = program.getTypeChecker();
  const allNodes = program
    .getRootFileNames()
    .flatMap(path => listValueNodes(program.getSourceFile(path)!));
  const workletNodes = allNodes.filter(findWorklet);
  return [
    ...findMissingDirectives(checker, workletNodes),
    ...findLibraryCalls(checker, workletNodes),
    ...findUncapturedVariables(checker, workletNodes),
    ...findCapturedAssignments(checker, workletNodes),
    ...findOrdinaryCallbacks(checker, workletNodes, allNodes),
  ];
}
