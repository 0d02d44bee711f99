use std::process::{ExitStatus, Stdio};

use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, ChildStdout, Command};

use super::server::{Backends, TestServer};

/// The server binary, running as a child process.
pub struct ServerProcess {
    child: Child,
    stdout: BufReader<ChildStdout>,
}

impl ServerProcess {
    /// Waits until the server listens. `overrides` add to or replace the required settings.
    pub async fn start(overrides: &[(&str, &str)]) -> (Self, TestServer) {
        let backends = Backends::start().await;
        let mut process = Self::spawn(build_command(&backends).envs(overrides.iter().copied()));
        loop {
            let mut line = String::new();
            process.stdout.read_line(&mut line).await.unwrap();
            assert!(!line.is_empty(), "{}", process.wait_for_exit().await.1);
            if let Some((_, address)) = line.trim().split_once("listening on ") {
                return (process, TestServer::new(address.parse().unwrap(), backends));
            }
        }
    }

    /// Asserts that start-up fails after `configure`, and returns the output.
    pub async fn get_startup_error(configure: impl FnOnce(&mut Command) -> &mut Command) -> String {
        let backends = Backends::start().await;
        let process = Self::spawn(configure(&mut build_command(&backends)));
        let (status, output) = process.wait_for_exit().await;
        assert!(!status.success(), "{output}");
        output
    }

    pub async fn send_sigterm(&self) {
        let command = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &command])
            .status()
            .await
            .unwrap();
    }

    /// Returns the exit status and the rest of stdout followed by stderr.
    pub async fn wait_for_exit(mut self) -> (ExitStatus, String) {
        let mut stdout = String::new();
        self.stdout.read_to_string(&mut stdout).await.unwrap();
        let output = self.child.wait_with_output().await.unwrap();
        (
            output.status,
            stdout + &String::from_utf8_lossy(&output.stderr),
        )
    }

    fn spawn(command: &mut Command) -> Self {
        let mut child = command.spawn().unwrap();
        let stdout = BufReader::new(child.stdout.take().unwrap());
        Self { child, stdout }
    }
}

fn build_command(backends: &Backends) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_dewsplit-server"));
    command
        .env_clear()
        .envs(backends.list_settings())
        .stdout(Stdio::piped())
        .stderr(Stdio::piped())
        .kill_on_drop(true);
    command
}
