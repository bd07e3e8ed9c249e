FROM node:20-bookworm-slim AS build
WORKDIR /src
COPY . .
RUN npm run build && npm pack --ignore-scripts --pack-destination /tmp

FROM node:20-bookworm-slim
WORKDIR /app
RUN --mount=from=build,source=/tmp,target=/packed \
  npm install --omit=dev --ignore-scripts /packed/sekka-*.tgz && npm cache clean --force
RUN install -d -o node -g node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/health').then((r) => process.exit(r.ok ? 0 : 1))"]
CMD ["node_modules/.bin/sekka"]
