use reqwest::{Method, RequestBuilder, Response};
use serde_json::{Value, json};

use super::{TestServer, read_json};

pub const EMAIL: &str = "coach@school.test";
pub const OTHER_EMAIL: &str = "assistant@school.test";

pub async fn request_code(server: &TestServer, email: &str) -> Response {
    server
        .post_json("/auth/request", &json!({ "email": email }))
        .await
}

/// Requests a code and reads it from the email.
pub async fn receive_code(server: &TestServer, email: &str) -> String {
    assert_eq!(request_code(server, email).await.status(), 204);
    server.smtp.get_latest_code()
}

pub async fn verify_code(server: &TestServer, email: &str, code: &str) -> Response {
    server
        .post_json("/auth/verify", &json!({ "email": email, "code": code }))
        .await
}

pub fn derive_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "111111" } else { "000000" }
}

pub async fn sign_in<'a>(server: &'a TestServer, email: &str) -> Coach<'a> {
    let code = receive_code(server, email).await;
    let body = read_json(verify_code(server, email, &code).await, 200).await;
    let token = body["token"].as_str().unwrap().to_owned();
    Coach { server, token }
}

/// A client that sends its bearer token with each request.
pub struct Coach<'a> {
    pub server: &'a TestServer,
    pub token: String,
}

impl Coach<'_> {
    pub async fn get(&self, path: &str) -> Response {
        self.send_request(self.server.build_request(Method::GET, path))
            .await
    }

    pub async fn delete(&self, path: &str) -> Response {
        self.send_request(self.server.build_request(Method::DELETE, path))
            .await
    }

    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> Response {
        self.send_request(self.server.build_request(method, path).json(&body))
            .await
    }

    async fn send_request(&self, request: RequestBuilder) -> Response {
        request.bearer_auth(&self.token).send().await.unwrap()
    }
}
