# Build from this directory. The default target is the server; `--target livekit` is the media server.
FROM golang:1.26-bookworm AS source
WORKDIR /source
COPY . .
ENV CGO_ENABLED=0 GOFLAGS=-trimpath

FROM source AS build-livekit
RUN go build -modfile=tools/go.mod -o /livekit github.com/livekit/livekit-server/cmd/server

FROM source AS build-server
RUN go build -o /ezwa ./cmd/ezwa

FROM debian:bookworm-slim AS livekit
COPY --from=build-livekit /livekit /usr/local/bin/
USER nobody
# Without a configuration, LiveKit would contact public STUN servers.
ENTRYPOINT ["livekit", "--config", "/etc/livekit.yaml"]

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install -y --no-install-recommends ca-certificates ffmpeg \
    && rm -rf /var/lib/apt/lists/* \
    && install -d -o nobody /var/lib/ezwa
COPY --from=build-server /ezwa /usr/local/bin/
USER nobody
ENV HOST=0.0.0.0 STORAGE_URL=file:///var/lib/ezwa
VOLUME /var/lib/ezwa
EXPOSE 8080
ENTRYPOINT ["ezwa"]
CMD ["serve"]
