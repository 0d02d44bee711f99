//! Requests generated from `openapi.json`.

mod generator;

use std::num::NonZeroU32;

use reqwest::RequestBuilder;
use serde_json::{Value, json};
use url::form_urlencoded::byte_serialize;

use self::generator::ValueGenerator;
use crate::support::auth::sign_in;
use crate::support::rosters::{build_roster, publish_roster};
use crate::support::{TestServer, read_json};
use crate::weather::fixture::Fixture;

struct Operation<'a> {
    method: &'a str,
    path: &'a str,
    definition: &'a Value,
}

impl Operation<'_> {
    fn list_parameters(&self) -> impl Iterator<Item = (&str, &Value)> {
        let parameters = self.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten();
        parameters.map(|parameter| (parameter["name"].as_str().unwrap(), parameter))
    }

    /// Returns an object schema with a property for each parameter and one for the `body`.
    fn build_input_schema(&self) -> Value {
        let mut properties = json!({});
        for (name, parameter) in self.list_parameters() {
            properties[name] = parameter["schema"].clone();
        }
        if let Some(body) = self.definition.get("requestBody") {
            properties["body"] = body["content"]["application/json"]["schema"].clone();
        }
        json!({ "type": "object", "properties": properties })
    }

    /// Returns `None` if a path parameter is missing or empty, which selects a different route.
    fn build_request(&self, server: &TestServer, input: &Value) -> Option<RequestBuilder> {
        let mut path = self.path.to_owned();
        let mut query = Vec::new();
        for (name, parameter) in self.list_parameters() {
            let text = input.get(name).map(format_parameter);
            if parameter["in"] == "path" {
                let text = text.filter(|text| !text.is_empty())?;
                let segment: String = byte_serialize(text.as_bytes()).collect();
                path = path.replace(&format!("{{{name}}}"), &segment);
            } else {
                query.extend(text.map(|text| (name, text)));
            }
        }
        let method = self.method.to_uppercase().parse().unwrap();
        let request = server.build_request(method, &path).query(&query);
        Some(match input.get("body") {
            Some(body) => request.json(body),
            None => request,
        })
    }
}

fn format_parameter(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}

fn list_operations(document: &Value) -> impl Iterator<Item = Operation<'_>> {
    let paths = document["paths"].as_object().unwrap().iter();
    paths.flat_map(|(path, item)| {
        let methods = item.as_object().unwrap().iter();
        methods.map(move |(method, definition)| Operation {
            method,
            path,
            definition,
        })
    })
}

#[tokio::test]
async fn generated_requests_get_a_documented_status_other_than_500() {
    let fixture = Fixture::start_with_config(|config| {
        let requests_per_minute = NonZeroU32::new(100_000).unwrap();
        config.sign_in_requests_per_minute = requests_per_minute;
        config.roster_requests_per_minute = requests_per_minute;
        config.cards.card_requests_per_minute = requests_per_minute;
    })
    .await;
    let server = &fixture.server;
    let document = &read_json(server.get("/openapi.json").await, 200).await;

    for (index, operation) in list_operations(document).enumerate() {
        // An operation can delete its session, account or link.
        let coach = sign_in(server, &format!("coach{index}@school.test")).await;
        let roster_path = publish_roster(&coach, &build_roster(1)).await;
        let slug = roster_path.strip_prefix("/rosters/").unwrap();
        let generator = ValueGenerator { document, slug };
        let inputs = generator.list_values(&operation.build_input_schema());

        for input in &inputs {
            let Some(request) = operation.build_request(server, input) else {
                continue;
            };
            let authenticated_request = request.try_clone().unwrap().bearer_auth(&coach.token);
            for request in [authenticated_request, request] {
                let status = request.send().await.unwrap().status();

                let context = format!("{status}: {} {} {input}", operation.method, operation.path);
                let is_documented = operation.definition["responses"][status.as_str()].is_object();
                assert!(is_documented && status != 500, "{context}");
                if *input == inputs[0] {
                    assert_ne!(status, 422, "the valid input is rejected: {context}");
                }
            }
        }
    }
}
