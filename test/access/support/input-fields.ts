import { z } from "zod";

/** Every field that the route's schemas declare, as `{ path, isId }`. An array gives its index 0. */
export function listInputFields(route) {
  return ["params", "query", "body"]
    .filter((part) => route[part])
    .flatMap((part) => {
      const schema = z.toJSONSchema(route[part], { io: "input", unrepresentable: "any" });
      return listChildFields(schema, [part]);
    });
}

export function getValueAt(input, path) {
  return path.reduce((value, key) => value?.[key], input);
}

export function replaceValueAt(input, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === "number" ? [...(input ?? [])] : { ...input };
  copy[key] = replaceValueAt(copy[key], remainingPath, value);
  return copy;
}

function listChildFields(schema, parentPath) {
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (alternatives) return alternatives.flatMap((option) => listChildFields(option, parentPath));
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return children.flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return [{ path, isId: child.format === "uuid" }, ...listChildFields(child, path)];
  });
}
