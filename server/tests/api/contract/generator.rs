//! Deterministic values for a JSON schema.

use serde_json::{Map, Value, json};

pub struct ValueGenerator<'a> {
    /// The OpenAPI document in which `$ref` is resolved.
    pub document: &'a Value,
    /// The slug of an existing roster link.
    pub slug: &'a str,
}

impl ValueGenerator<'_> {
    /// Returns a valid value first. Each of the others differs from it in one field, which is
    /// missing, of another type, at a boundary or past it.
    pub fn list_values(&self, schema: &Value) -> Vec<Value> {
        let schema = self.resolve_schema(schema);
        let valid_value = self.build_valid_value(schema, 0);
        let mut values = vec![
            valid_value.clone(),
            json!(null),
            json!(true),
            json!(0.5),
            json!("\0"),
            json!([]),
            json!({}),
        ];
        values.extend(schema["enum"].as_array().into_iter().flatten().cloned());
        match get_type(schema) {
            "object" => {
                for (name, property) in get_properties(schema) {
                    let mut object = valid_value.clone();
                    object.as_object_mut().unwrap().remove(name);
                    values.push(object.clone());
                    for value in self.list_values(property).into_iter().skip(1) {
                        object[name] = value;
                        values.push(object.clone());
                    }
                }
            }
            "array" => {
                let items = self.list_values(&schema["items"]).into_iter().skip(1);
                values.extend(items.map(|item| json!([item])));
                for length in list_boundaries(&schema["maxItems"], 1) {
                    let build_item = |index| self.build_valid_value(&schema["items"], index);
                    values.push((0..length).map(build_item).collect());
                }
            }
            "string" => {
                let lengths = list_boundaries(&schema["maxLength"], 1).chain([0, 1]);
                values.extend(lengths.map(|length| json!("é".repeat(length as usize))));
            }
            _ => {
                values.extend(list_boundaries(&schema["minimum"], -1).map(Value::from));
                values.extend(list_boundaries(&schema["maximum"], 1).map(Value::from));
                values.push(json!(f64::MAX));
            }
        }
        values
    }

    /// `item_index` makes the UUIDs in an array unique.
    fn build_valid_value(&self, schema: &Value, item_index: i64) -> Value {
        let schema = self.resolve_schema(schema);
        if let Some(variants) = schema.get("enum") {
            return variants[0].clone();
        }
        let format = schema["format"].as_str().or(schema["pattern"].as_str());
        match (get_type(schema), format) {
            ("object", _) => get_properties(schema)
                .iter()
                .map(|(name, property)| (name, self.build_valid_value(property, item_index)))
                .collect(),
            ("array", _) => json!([self.build_valid_value(&schema["items"], 0)]),
            ("integer" | "number", _) => json!(1),
            ("string", None) => json!("Eugene"),
            ("string", Some("email")) => json!("generated@school.test"),
            ("string", Some("date-time")) => json!("2026-08-01T12:00:00Z"),
            ("string", Some("uuid")) => json!(format!("00000000-0000-4000-8000-{item_index:012}")),
            ("string", Some("^[0-9]{6}$")) => json!("123456"),
            ("string", Some("^[A-Za-z0-9]{10}$")) => json!(self.slug),
            _ => panic!("no generator for schema {schema}"),
        }
    }

    /// Follows `$ref` and selects the first alternative of `oneOf`.
    fn resolve_schema<'a>(&'a self, schema: &'a Value) -> &'a Value {
        let schema = schema["oneOf"].get(0).unwrap_or(schema);
        match schema["$ref"].as_str() {
            Some(reference) => self.document.pointer(&reference[1..]).unwrap(),
            None => schema,
        }
    }
}

/// The type of a nullable schema is an array that ends with `"null"`.
fn get_type(schema: &Value) -> &str {
    let types = &schema["type"];
    types.get(0).unwrap_or(types).as_str().unwrap()
}

fn get_properties(schema: &Value) -> &Map<String, Value> {
    schema["properties"].as_object().unwrap()
}

/// Returns `limit` and `limit + step`, or nothing if `limit` is null.
fn list_boundaries(limit: &Value, step: i64) -> impl Iterator<Item = i64> {
    let limit = limit.as_f64().map(|limit| limit as i64);
    limit
        .into_iter()
        .flat_map(move |limit| [limit, limit + step])
}
