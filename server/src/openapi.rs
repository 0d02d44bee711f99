//! The OpenAPI document, generated from the handlers.

use axum::Router;
use axum::body::Bytes;
use axum::http::{StatusCode, header};
use axum::routing::get;
use utoipa::OpenApi as _;
use utoipa::openapi::path::{Operation, ParameterIn};
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, RefOr, ResponseBuilder};
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiError;

#[derive(utoipa::OpenApi)]
#[openapi(
    info(
        title = "Dewsplit API",
        description = "Weather, places, share cards, sign-in and roster links."
    ),
    components(schemas(ApiError))
)]
struct BaseDocument;

/// Returns the routes of `api` together with `GET /openapi.json`, which describes them.
pub fn add_document_route(api: OpenApiRouter) -> anyhow::Result<Router> {
    let (router, mut document) = OpenApiRouter::with_openapi(BaseDocument::openapi())
        .merge(api)
        .split_for_parts();
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme("bearer", bearer_scheme);
    list_operations(&mut document).for_each(add_common_error_responses);

    let json = Bytes::from(document.to_pretty_json()? + "\n");
    let response = ([(header::CONTENT_TYPE, "application/json")], json);
    Ok(router.route("/openapi.json", get(response)))
}

pub fn list_operations(document: &mut OpenApi) -> impl Iterator<Item = &mut Operation> {
    document
        .paths
        .paths
        .values_mut()
        .flat_map(|path| {
            [
                &mut path.get,
                &mut path.post,
                &mut path.put,
                &mut path.delete,
            ]
        })
        .flatten()
}

/// Documents an [`ApiError`] response, unless the handler documents `status` itself.
pub fn add_error_response(operation: &mut Operation, status: StatusCode, description: &str) {
    let content = Content::new(Some(Ref::from_schema_name("ApiError")));
    let response = ResponseBuilder::new()
        .description(description)
        .content("application/json", content);
    operation
        .responses
        .responses
        .entry(status.as_str().to_owned())
        .or_insert(response.into());
}

/// Documents the errors that extractors and middleware return.
fn add_common_error_responses(operation: &mut Operation) {
    let has_query = operation.parameters.iter().flatten().any(
        |parameter| matches!(parameter, RefOr::T(inline) if inline.parameter_in == ParameterIn::Query),
    );

    let mut errors = vec![
        (StatusCode::INTERNAL_SERVER_ERROR, "`internal_error`"),
        (
            StatusCode::SERVICE_UNAVAILABLE,
            "`timeout`, or `database_unavailable` on a route that uses the database",
        ),
    ];
    if has_query {
        errors.push((StatusCode::BAD_REQUEST, "`invalid_query`"));
    }
    if operation.request_body.is_some() {
        errors.extend([
            (StatusCode::BAD_REQUEST, "`invalid_json`"),
            (StatusCode::PAYLOAD_TOO_LARGE, "`body_too_large`"),
            (
                StatusCode::UNSUPPORTED_MEDIA_TYPE,
                "`unsupported_media_type`",
            ),
            (StatusCode::UNPROCESSABLE_ENTITY, "`invalid_body`"),
        ]);
    }
    if operation.security.is_some() {
        errors.push((StatusCode::UNAUTHORIZED, "`unauthorized`"));
    }
    for (status, description) in errors {
        add_error_response(operation, status, description);
    }
}
