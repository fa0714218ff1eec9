import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // One bundle: officers load it once over the city's network and use every page.
  build: { outDir: '../../dist/console', emptyOutDir: true, chunkSizeWarningLimit: 1500 },
})
