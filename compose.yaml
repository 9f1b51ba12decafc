# Two processes on PostgreSQL and SeaweedFS, behind Caddy. This file has never been run.
# docs/deploying.md says what .env must hold.
services:
  aside:
    build: .
    env_file: .env
    environment:
      ASIDE_DATABASE_URL: postgres://aside:${POSTGRES_PASSWORD:?}@postgres/aside
      ASIDE_S3_URL: http://seaweedfs:8333/aside
      ASIDE_S3_KEY: aside
      ASIDE_S3_SECRET: ${ASIDE_S3_SECRET:?}
      ASIDE_TRUSTED_PROXIES: uniquelocal
    deploy:
      replicas: 2
    # A drain lasts until the last running request ends.
    stop_grace_period: 75s
    restart: unless-stopped
    depends_on:
      postgres:
        condition: service_healthy
      seaweedfs:
        condition: service_started

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: aside
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U aside
      interval: 2s
      retries: 30
    volumes: [postgres:/var/lib/postgresql/data]
    restart: unless-stopped

  seaweedfs:
    image: chrislusf/seaweedfs:4.18
    # It makes the bucket at the first upload.
    command: server -dir=/data -s3 -master.telemetry=false
    environment:
      AWS_ACCESS_KEY_ID: aside
      AWS_SECRET_ACCESS_KEY: ${ASIDE_S3_SECRET:?}
    volumes: [seaweedfs:/data]
    restart: unless-stopped

  caddy:
    image: caddy:2
    ports: ['80:80', '443:443']
    configs:
      - { source: caddyfile, target: /etc/caddy/Caddyfile }
    volumes: [caddy:/data]
    restart: unless-stopped

configs:
  caddyfile:
    content: |
      ${ASIDE_PUBLIC_URL:?} {
        reverse_proxy {
          dynamic a aside 8787
          lb_try_duration 5s
        }
      }

volumes:
  postgres:
  seaweedfs:
  caddy:
