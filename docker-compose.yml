services:
  sekka:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_healthy }
    environment:
      DATABASE_URL: postgresql://sekka:${POSTGRES_PASSWORD:?}@postgres/sekka
      REDIS_URL: redis://redis
      APP_SECRET: ${APP_SECRET:?}
      SMS_GATEWAY_URL: ${SMS_GATEWAY_URL:?}
      REVIEWER_PHONES: ${REVIEWER_PHONES:?}
      PUBLIC_URL: ${PUBLIC_URL:?}
      # The port is open to this host alone, for the one proxy that ends TLS.
      TRUST_PROXY: 1
    ports: ['127.0.0.1:3000:3000']
    volumes: ['files:/data']

  postgres:
    image: postgres:16-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: sekka
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, sekka]
      interval: 5s

  redis:
    image: redis:7-alpine
    restart: unless-stopped
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

volumes:
  files:
  database:
