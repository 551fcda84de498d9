use std::net::SocketAddr;

use futures_util::{SinkExt, StreamExt};
use reqwest::{Method, RequestBuilder, Response};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream};
use uuid::Uuid;

use super::{TestServer, WAIT_TIMEOUT, read_json};

pub const PHOTO: &[u8] = b"the bytes of a photo";
pub const RECORDING: &[u8] = b"the bytes of a recording";

/// A device with a session token.
pub struct Client<'a> {
    pub server: &'a TestServer,
    pub token: String,
}

impl Client<'_> {
    pub fn connect_to<'b>(&self, server: &'b TestServer) -> Client<'b> {
        Client {
            server,
            token: self.token.clone(),
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.server
            .build_request(method, path)
            .bearer_auth(&self.token)
    }

    pub async fn get(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn delete(&self, path: &str) -> Response {
        self.build_request(Method::DELETE, path)
            .send()
            .await
            .unwrap()
    }

    pub async fn put_media(&self, content: &[u8]) -> Response {
        let request = self.build_request(Method::PUT, &get_media_path(content));
        request
            .header("Content-Length", content.len())
            .body(content.to_vec())
            .send()
            .await
            .unwrap()
    }

    pub async fn get_media(&self, content: &[u8]) -> Response {
        self.get(&get_media_path(content)).await
    }

    pub async fn assert_media_is_stored(&self, content: &[u8]) {
        let response = self.get_media(content).await;
        assert_eq!(response.status(), 200);
        assert!(
            response.bytes().await.unwrap() == content,
            "the downloaded bytes differ"
        );
    }

    /// Without `replaced_manifest`, the request expects the account to have no backup.
    pub async fn put_manifest(
        &self,
        manifest: &Value,
        replaced_manifest: Option<&Value>,
    ) -> Response {
        let request = self
            .build_request(Method::PUT, "/backup/manifest")
            .json(manifest);
        let request = match replaced_manifest {
            Some(replaced) => request.header("If-Match", replaced["revision"].to_string()),
            None => request.header("If-None-Match", "*"),
        };
        request.send().await.unwrap()
    }

    /// Uploads `files` and commits a manifest of them over the current one.
    pub async fn commit_backup(&self, files: &[&[u8]]) -> Value {
        for content in files {
            assert_eq!(self.put_media(content).await.status(), 204);
        }
        let manifest = create_manifest(files);
        let revisions = self.list_revisions().await;
        assert_eq!(
            self.put_manifest(&manifest, revisions.first())
                .await
                .status(),
            200
        );
        manifest
    }

    pub async fn get_manifest(&self) -> Value {
        read_json(self.get("/backup/manifest").await).await
    }

    pub async fn list_revisions(&self) -> Vec<Value> {
        self.get("/backup/revisions").await.json().await.unwrap()
    }

    pub async fn start_upload(&self, content: &'static [u8]) -> PartialUpload {
        let file_count = self.server.list_media_files().len();
        let upload = PartialUpload::start(self.server.address, &self.token, content).await;
        self.server.wait_for_media_file_count(file_count + 1).await;
        upload
    }

    /// Returns once the server has subscribed the socket, which it shows with a ping.
    pub async fn subscribe_to_events(&self) -> EventSocket {
        let url = format!("ws://{}/backup/events", self.server.address);
        let mut socket = EventSocket(tokio_tungstenite::connect_async(url).await.unwrap().0);
        socket.0.send(Message::text(&self.token)).await.unwrap();
        assert!(socket.receive_message().await.is_ping());
        socket
    }
}

/// An upload that has sent half of its body.
pub struct PartialUpload {
    stream: TcpStream,
    remaining_bytes: &'static [u8],
}

impl PartialUpload {
    pub async fn start(address: SocketAddr, token: &str, content: &'static [u8]) -> Self {
        let (sent_bytes, remaining_bytes) = content.split_at(content.len() / 2);
        let request_line = format!("PUT {}", get_media_path(content));
        let mut stream = send_request_head(address, &request_line, token, content.len()).await;
        stream.write_all(sent_bytes).await.unwrap();
        Self {
            stream,
            remaining_bytes,
        }
    }

    pub async fn send_next_byte(&mut self) {
        let byte = self.remaining_bytes.split_off_first().unwrap();
        self.stream.write_u8(*byte).await.unwrap();
    }

    /// Sends the rest of the body and returns the status.
    pub async fn finish_body(mut self) -> u16 {
        self.stream.write_all(self.remaining_bytes).await.unwrap();
        self.read_status().await
    }

    pub async fn close_write_half(&mut self) {
        self.stream.shutdown().await.unwrap();
    }

    pub async fn read_status(self) -> u16 {
        read_status(self.stream).await
    }
}

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    pub async fn receive_message(&mut self) -> Message {
        timeout(WAIT_TIMEOUT, self.0.next())
            .await
            .unwrap()
            .unwrap()
            .unwrap()
    }

    pub async fn receive_event(&mut self) -> Value {
        serde_json::from_slice(&self.receive_message().await.into_data()).unwrap()
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }
}

pub async fn send_request_head(
    address: SocketAddr,
    request_line: &str,
    token: &str,
    content_length: usize,
) -> TcpStream {
    let mut stream = TcpStream::connect(address).await.unwrap();
    let head = format!(
        "{request_line} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {token}\r\n\
         Content-Length: {content_length}\r\n\r\n"
    );
    stream.write_all(head.as_bytes()).await.unwrap();
    stream
}

pub async fn read_status(stream: TcpStream) -> u16 {
    let mut lines = BufReader::new(stream).lines();
    let status_line = timeout(WAIT_TIMEOUT, lines.next_line())
        .await
        .unwrap()
        .unwrap()
        .unwrap();
    status_line.split(' ').nth(1).unwrap().parse().unwrap()
}

pub fn compute_remote_key(content: &[u8]) -> String {
    hex::encode(Sha256::digest(content))
}

pub fn get_media_path(content: &[u8]) -> String {
    format!("/backup/media/{}", compute_remote_key(content))
}

pub fn create_manifest(files: &[&[u8]]) -> Value {
    let media_keys: Vec<_> = files.iter().copied().map(compute_remote_key).collect();
    json!({ "revision": Uuid::new_v4(), "ancestors": [], "schemaVersion": 1, "mediaKeys": media_keys, "records": {} })
}

/// The period is prime, so that a misplaced chunk changes the content.
pub fn create_content(size_bytes: usize) -> Vec<u8> {
    let period: Vec<u8> = (0..251).collect();
    let mut content = period.repeat(size_bytes.div_ceil(period.len()));
    content.truncate(size_bytes);
    content
}
